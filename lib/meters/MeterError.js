import { UserError } from '../../utils/UserError';

/** code is a key of the measuring.meter.errors translations. */
export class MeterError extends UserError {
  constructor(code, options) {
    super(`measuring.meter.errors.${code}`, {}, options);
    this.code = code;
  }
}
