export class InvalidSetupError extends Error {
  name: string = 'InvalidSetupError';
}

export class BattleTooLargeError extends Error {
  name: string = 'BattleTooLargeError';
  message: string =
    'This battle has too many possible outcomes to fit in memory. Try it with fewer units, starting with aircraft and submarines.';
}
