import type { Messages } from '../messages';

export const corrections: Messages['corrections'] = {
  arizonaZone:
    'Arizonan asemat näytetään Arizonan ajassa, jossa ei ole kesäaikaa.',
  arizonaHour:
    'Tunnin liian myöhäisiksi merkityt Arizonan talviajat siirretään tuntia aiemmaksi.',
  serviceDay:
    'Päivän liian aikaisiksi merkityt lännestä lähtevät iltajunat siirretään oikealle lähtöpäivälle.',
  gulfZone:
    'Asemat välillä Bay St. Louis–Mobile näytetään Central-ajassa, ei Eastern-ajassa.',
  gulfHour:
    'Tunnin liian aikaisiksi merkityt Meksikonlahden rannikon ajat siirretään tuntia myöhemmäksi.',
  clockChange:
    'Kun kelloja siirretään, matkalla olevat junat odottavat syksyllä tunnin ja kulkevat keväällä tuntia myöhemmin.',
  stopPosition: 'Kauas radastaan merkityt asemat siirretään radan varteen.',
};
