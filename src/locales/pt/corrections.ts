import type { Messages } from '../messages';

export const corrections: Messages['corrections'] = {
  arizonaZone:
    'As estações do Arizona são mostradas na hora do Arizona, que não tem hora de verão.',
  arizonaHour:
    'As horas de inverno no Arizona indicadas uma hora mais tarde são recuadas uma hora.',
  serviceDay:
    'Os comboios do fim do dia vindos do oeste indicados um dia mais cedo passam para o dia em que partem.',
  gulfZone:
    'As estações de Bay St. Louis a Mobile estão na hora central, não na do leste.',
  gulfHour:
    'As horas da costa do Golfo indicadas uma hora mais cedo passam para uma hora depois.',
  clockChange:
    'Na mudança de hora, os comboios em viagem esperam uma hora no outono e seguem uma hora mais tarde na primavera.',
  stopPosition:
    'As paragens colocadas longe da sua linha são movidas para ela.',
};
