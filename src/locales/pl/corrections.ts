import type { Messages } from '../messages';

export const corrections: Messages['corrections'] = {
  arizonaZone: 'Stacje w Arizonie mają czas Arizony, bez czasu letniego.',
  arizonaHour: 'Zimowe godziny w Arizonie podane o godzinę za późno są cofane.',
  serviceDay:
    'Wieczorne pociągi z zachodu podane o dzień za wcześnie są przenoszone na dzień odjazdu.',
  gulfZone:
    'Stacje od Bay St. Louis do Mobile mają czas centralny, a nie wschodni.',
  gulfHour:
    'Godziny nad Zatoką Meksykańską podane o godzinę za wcześnie są przesuwane o godzinę później.',
  clockChange:
    'Przy zmianie czasu pociągi w drodze jesienią czekają godzinę, a wiosną jadą o godzinę później.',
  stopPosition:
    'Przystanki umieszczone daleko od swojej linii są na nią przenoszone.',
};
