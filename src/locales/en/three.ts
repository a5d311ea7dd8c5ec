export const three = {
  title: '3D view',
  unavailable: '3D unavailable',
  hint: 'Drag to look around. Pinch or scroll to zoom.',
  model: 'A model of {train} on its track',
  heading: {
    n: 'Heading north',
    ne: 'Heading northeast',
    e: 'Heading east',
    se: 'Heading southeast',
    s: 'Heading south',
    sw: 'Heading southwest',
    w: 'Heading west',
    nw: 'Heading northwest',
  },
} as const;
