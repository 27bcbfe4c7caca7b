import { Asset } from 'expo-asset';

const IMAGE_MODULES = {
  logo: require('./images/logo.png'),
  kitchen: require('./images/kitchen.jpg'),
  recess: require('./images/recess.jpg'),
  tvWall: require('./images/tv-wall.jpg'),
};

/** Resolves to the local URI of each sample image, by name. */
export async function loadSampleImages() {
  const assets = await Asset.loadAsync(Object.values(IMAGE_MODULES));
  return Object.fromEntries(
    Object.keys(IMAGE_MODULES).map((name, index) => [name, assets[index].localUri]),
  );
}
