export const SCENE_COLORS = {
  floor: '#E3DBCF',
  wall: '#F5F1EA',
  shadow: '#2B2620',
  boardCore: '#B79B73',
  handle: '#7A8088',
  chrome: '#C2C7CD',
  worktop: '#6F7175',
  sinkBasin: '#969CA4',
  applianceSteel: '#C9CDD2',
  applianceTrim: '#4A5058',
  applianceGlass: '#1C2026',
};
