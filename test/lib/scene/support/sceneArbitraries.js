import * as fc from 'fast-check';
import { MODULE_KINDS } from '../../../../lib/records/module';
import { createModuleArbitrary } from '../../furniture/support/moduleArbitraries';

export const moduleArbitrary = fc.oneof(...MODULE_KINDS.map((kind) => createModuleArbitrary(kind)));

export const bandEdgesArbitrary = fc.record({
  top: fc.boolean(),
  right: fc.boolean(),
  bottom: fc.boolean(),
  left: fc.boolean(),
});

export const pointArbitrary = fc.array(fc.integer({ min: 0, max: 8000 }), {
  minLength: 3,
  maxLength: 3,
});
