/** Whether a route_type stands for trains. */
export const isRailType = (type: number): boolean =>
  type === 2 || (type >= 100 && type <= 117);
