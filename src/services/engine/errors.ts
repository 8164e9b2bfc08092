export class InvalidSetupError extends Error {
  name: string = 'InvalidSetupError';
}

export class BattleTooLargeError extends Error {
  name: string = 'BattleTooLargeError';

  constructor() {
    super('Too large to calculate. Enter fewer aircraft or submarines.');
  }
}
