import type { MarketCode } from '../markets/market';
import { categoryOf } from './categories';

test.each([
  ['US', 'Acela', 'Acela', 'Acela', true],
  ['US', 'California Zephyr', '', 'long-distance', true],
  ['US', 'Illinois Zephyr', '', 'regional', false],
  ['BE', 'IC', 'IC', 'IC', true],
  ['BE', 'S10', 'S10', 'S', false],
  ['BE', 'NMBS/SNCB', '', 'regional', false],
  ['DE', 'ICE 10', 'ICE', 'ICE', true],
  ['DE', 'RE 7', 'RE7', 'RE', false],
  ['AT', 'S 45', 'S45', 'S', false],
  ['FR', 'TGV INOUI', 'TGV', 'TGV', true],
  ['FR', 'INTERCITES de nuit', 'IC', 'IC', true],
  ['FR', 'TER', 'TER', 'TER', false],
  ['ES', 'C4a', 'C4a', 'C', false],
  ['ES', 'AVE-TGV', 'AVE', 'AVE', true],
  ['FI', 'S', 'S', 'S', true],
  ['FI', 'K', 'K', 'regional', false],
  ['NL', 'Intercity direct', 'IC', 'IC', true],
  ['PT', 'Linha de Sintra', 'U', 'U', false],
  ['CA', 'The Canadian', 'VIA', 'long-distance', true],
  [undefined, 'La Crosse Line', '', 'regional', false],
])(
  'in %s, %s is "%s" of kind %s',
  (market, name, category, kind, isMainLine) => {
    const train = { number: '12', routeName: name, fullName: `${name} 12` };
    expect(categoryOf(train, market as MarketCode)).toEqual({
      category,
      kind,
      isMainLine,
    });
  }
);
