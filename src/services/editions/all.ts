export { anniv50 } from './anniv50';
export { classic } from './classic';
export { revised } from './revised';
