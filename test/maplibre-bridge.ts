/**
 * What MapLibre's native bridges read of a layer, taken from the installed
 * Kotlin and Objective-C. They accept less than the style specification allows.
 */
import { readFileSync } from 'node:fs';

import { Platform } from 'react-native';

import { mergeStyleProps } from '../node_modules/@maplibre/maplibre-react-native/src/utils/convertStyleSpec';
import { transformStyle } from '../node_modules/@maplibre/maplibre-react-native/src/utils/StyleValue';

const read = (path) =>
  readFileSync(`node_modules/@maplibre/maplibre-react-native/${path}`, 'utf8');

const KOTLIN = read(
  'android/src/main/java/org/maplibre/reactnative/components/layer/style/MLRNStyleFactory.kt'
).split(/^ {4}fun /m);
const OBJECTIVE_C = read('ios/components/layer/style/MLRNStyle.m').split(
  /^- \(void\)/m
);

const functionOf = (functions, name) =>
  functions.find((text) => new RegExp(`^${name}[(:]`, 'i').test(text)) ?? '';

/** The type under which JavaScript sends a value, such as `number[]`. */
function typeOf({ type, value }) {
  if (type !== 'array') return type;
  return `${[...new Set(value.map(typeOf))].join('|')}[]`;
}

/** Both bridges take any array that starts with a string for an expression. */
const isExpression = ({ type, value }) =>
  type === 'array' && value[0]?.type === 'string';

/** Each of `MLRNStyleValue.kt`'s getters throws on any other type. */
const KOTLIN_GETTERS = {
  getBoolean: 'boolean',
  getFloat: 'number',
  getInt: 'number',
  getString: 'string',
  getImageStringValue: 'string',
  getFloatArray: 'number[]',
  getStringArray: 'string[]',
  transition: 'hashmap',
};

function android(layerType, name, { stylevalue }) {
  const [, setterName] =
    functionOf(KOTLIN, `set${layerType}LayerStyle`).match(
      new RegExp(`"${name}" ->.*?(set\\w+)\\(layer, styleValue\\)`, 's')
    ) ?? [];
  if (!setterName) return 'is not read';
  const setter = functionOf(KOTLIN, setterName);
  if (isExpression(stylevalue) && setter.includes('isExpression()'))
    return null;
  const types = [...setter.matchAll(/styleValue\.(\w+)/g)].flatMap(
    ([, getter]) => KOTLIN_GETTERS[getter] ?? []
  );
  const given = typeOf(stylevalue);
  return types.includes(given) ? null : `is read as ${types}, not ${given}`;
}

/** `MLRNStyleValue.m` indexes these arrays without looking at their length. */
const IOS_LENGTHS = { vector: 2, edgeinsets: 4 };

function ios(layerType, name, { styletype, stylevalue }) {
  const dispatch = functionOf(OBJECTIVE_C, `${layerType}Layer`);
  if (!dispatch.includes(`isEqualToString:@"${name}"`)) return 'is not read';
  const length = IOS_LENGTHS[styletype];
  const fits =
    !length || isExpression(stylevalue) || stylevalue.value.length === length;
  return fits ? null : `is read as ${length} numbers`;
}

/** A line for each paint or layout property that the platform cannot read. */
export function bridgeFaults(platform: 'android' | 'ios', layer) {
  const os = jest.replaceProperty(Platform, 'OS', platform);
  const sent = transformStyle(mergeStyleProps(layer.paint, layer.layout));
  os.restore();
  return Object.entries(sent ?? {}).flatMap(([name, value]) => {
    const fault = { android, ios }[platform](layer.type, name, value);
    return fault ? `${layer.id}: ${name} ${fault}` : [];
  });
}
