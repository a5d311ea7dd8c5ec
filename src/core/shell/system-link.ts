/**
 * Turns a link from the system into a path. The router would decode the query
 * of a whole URL before reading it, and so split an id that holds "&" or "#".
 */
export const keepQueryEncoded = ({ path }: { readonly path: string }): string =>
  path.replace(/^traintimetablemap:\/*/, '/');
