import { useState } from 'react';

import {
  fromQuery,
  isSameSelection,
  type SelectionQuery,
} from '../../../domain/selection';

type Query = SelectionQuery | undefined;

const isNewTimeOnly = (from: Query = {}, to: Query = {}): boolean =>
  from.at !== to.at && isSameSelection(fromQuery(from), fromQuery(to));

/** The query that opened what is open: writing the time to it opens nothing anew. */
export function useOpeningQuery(query: Query): Query {
  const [seen, setSeen] = useState({ last: query, opening: query });
  if (seen.last === query) return seen.opening;
  const opening = isNewTimeOnly(seen.last, query) ? seen.opening : query;
  setSeen({ last: query, opening });
  return opening;
}
