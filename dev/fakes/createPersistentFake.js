import AsyncStorage from '@react-native-async-storage/async-storage';

/** Calls createFake with the state of the last launch, and stores each state that it reports. */
export async function createPersistentFake(serviceName, createFake) {
  const key = `fakes.${serviceName}`;
  return createFake({
    ...JSON.parse(await AsyncStorage.getItem(key)),
    onStateChange: (state) => AsyncStorage.setItem(key, JSON.stringify(state)),
  });
}
