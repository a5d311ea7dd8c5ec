/** VIA's feed has no train names. Model-labelled. */
const NUMBERS_BY_NAME: Readonly<Record<string, readonly number[]>> = {
  'The Canadian': [1, 2],
  'The Ocean': [14, 15],
  Skeena: [5, 6],
  'Maple Leaf': [97, 98],
  'Hudson Bay': [690, 691, 692, 693],
};

/** A train shared with Amtrak has both numbers, VIA's first: "97-64". */
export const viaTrainName = (number: string): string | undefined =>
  Object.keys(NUMBERS_BY_NAME).find((name) =>
    NUMBERS_BY_NAME[name]!.includes(parseInt(number, 10))
  );
