// A key is a path of segments, each a name with an optional number: bay2.drawer1.front.

// The parts that a joiner knows by a more specific name than their role, by role and segment name.
const PART_TYPES = {
  cover: { panel: 'panel' },
  divider: { upright: 'upright', leftSpacer: 'spacer', rightSpacer: 'spacer' },
  door: { slidingDoor: 'slidingDoor' },
  drawerBottom: { tray: 'tray' },
  drawerBox: {
    leftSide: 'drawerSide',
    rightSide: 'drawerSide',
    frontEnd: 'drawerEnd',
    rearEnd: 'drawerEnd',
    frontUpright: 'rackUpright',
    rearUpright: 'rackUpright',
  },
  filler: {
    blindPanel: 'blindPanel',
    leftSpacerStrip: 'spacerStrip',
    rightSpacerStrip: 'spacerStrip',
  },
  plinth: { crossMember: 'crossMember' },
  shelf: {
    ovenShelf: 'fixedShelf',
    microwaveShelf: 'fixedShelf',
    upperBottom: 'fixedShelf',
    drawerTop: 'fixedShelf',
  },
  stretcher: { hangingRail: 'hangingRail' },
};

/** Returns the [{ name, number }] of key. number is '' for a segment that has none. */
export function parsePartKey(key) {
  return key.split('.').map((segment) => {
    const name = segment.replace(/\d+$/, '');
    return { name, number: segment.slice(name.length) };
  });
}

/** Returns the key of the whole board: back for back.piece2, and key itself if it is not split. */
export function getBoardKey(key) {
  return key.replace(/\.piece\d+$/, '');
}

export function isCustomKey(key) {
  return key.startsWith('custom');
}

/** Returns what part is, regardless of its position: drawerSide for bay2.drawer1.leftSide. */
export function getPartType({ key, role, motion }) {
  if (motion?.edge === 'top' || motion?.edge === 'bottom') return 'flapDoor';
  return PART_TYPES[role]?.[parsePartKey(getBoardKey(key)).at(-1).name] ?? role;
}
