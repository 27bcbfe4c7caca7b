// Frames as hex. Unless marked synthetic, they are the published captures that
// docs/device-services.md credits.

export const BOSCH_LENGTH_FRAMES = {
  2271: 'c055100608ba01b4591140000000000000000012',
  2234: 'c055100608bb0109f90e40000000000000000030',
  951: 'c0551006000a004a7b733f000000000000000066',
  1720: 'c0551004086f08da1bdc3f0000000000000000cc',
  1315: 'c055100600ff00aa60a83f0000000000000000b8',
  1819: 'c055100a08bc01b7d1e83f4a0c823fb7d1e83f8a',
};

export const BOSCH_OTHER_FRAMES = {
  laserOn: 'c055100209ba0100000000000000000000000068',
  modeChange: 'c05510f208b9010000803f00000000000000006a',
  area: 'c055101200dc0095ecb63f780b943f24289e3fda',
  angle: 'c05510210079010000d040000000000000000012',
  startReply: '00100209b801000000000000000000000000ce',
  heartbeat: 'c011003a',
  syntheticFailure: 'c05510fe08bd010000803f000000000000000064',
};

export const DISTO_LENGTH_FRAMES = {
  810: '80484f3f',
  861: 'ba495c3f',
  2776: '6ea33140',
  2472: 'cc3b1e40',
  1617: '06f0ce3faaf2c13f0000000000000100000003c0',
};

export const CHARACTERISTICS = {
  boschGlm5027: {
    serviceUUID: '02a6c0d0-0451-4000-b000-fb3210111989',
    uuid: '02a6c0d1-0451-4000-b000-fb3210111989',
    isWritableWithResponse: true,
  },
  boschGlm50c: {
    serviceUUID: '00005301-0000-0041-5253-534f46540000',
    uuid: '00004301-0000-0041-5253-534f46540000',
    isWritableWithResponse: true,
  },
  boschAdvancedDistance: {
    serviceUUID: '0000fde8-0000-1000-8000-00805f9b34fb',
    uuid: '02a6c0d2-0451-4000-b000-fb3210111989',
    isWritableWithResponse: false,
  },
  distoD: {
    serviceUUID: '3ab10100-f831-4395-b29d-570977d5bf94',
    uuid: '3ab10101-f831-4395-b29d-570977d5bf94',
  },
  distoX: {
    serviceUUID: '3ab10100-f831-4395-b29d-570977d5bf94',
    uuid: '3ab1010d-f831-4395-b29d-570977d5bf94',
  },
  distoUnit: {
    serviceUUID: '3ab10100-f831-4395-b29d-570977d5bf94',
    uuid: '3ab10102-f831-4395-b29d-570977d5bf94',
  },
  mileseey: {
    serviceUUID: '0000ffb0-0000-1000-8000-00805f9b34fb',
    uuid: '0000ffb2-0000-1000-8000-00805f9b34fb',
  },
};

export const decodeHex = (hex) => new Uint8Array(Buffer.from(hex, 'hex'));
export const convertTextToHex = (text) => Buffer.from(text, 'latin1').toString('hex');
