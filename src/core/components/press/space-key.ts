/** The props that let the space bar work a checkbox. A phone needs none. */
export const onSpaceKey = (_action: () => void): object => ({});
