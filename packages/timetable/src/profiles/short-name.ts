/** As the names of Amtrak's stations end. */
const ENDING = /( (Union|Penn) (Station|Passenger Terminal))?, [A-Z]{2}$/;

/** For a sentence or a list: "Chicago" for "Chicago Union Station, IL". */
export const shortName = ({ name }: { readonly name: string }): string =>
  name.replace(ENDING, '');
