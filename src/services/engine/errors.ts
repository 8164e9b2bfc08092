export class InvalidSetupError extends Error {
  name: string = 'InvalidSetupError';
}

export class BattleTooLargeError extends Error {
  name: string = 'BattleTooLargeError';

  constructor(mayFitWithoutLimit: boolean = false) {
    super(
      mayFitWithoutLimit
        ? 'Too large with this round limit. Set Max rounds to All.'
        : 'Too large to calculate. Enter fewer aircraft or submarines.',
    );
  }
}
