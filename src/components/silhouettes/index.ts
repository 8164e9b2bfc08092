import type { ImageSourcePropType } from 'react-native';
import type { UnitId } from '../../types';
import aaGun from './aaGun.png';
import artillery from './artillery.png';
import battleship from './battleship.png';
import bomber from './bomber.png';
import carrier from './carrier.png';
import cruiser from './cruiser.png';
import destroyer from './destroyer.png';
import fighter from './fighter.png';
import infantry from './infantry.png';
import submarine from './submarine.png';
import tank from './tank.png';
import transport from './transport.png';

/** Drawn from `art/units` by `npm run art`. */
export const SILHOUETTES: Record<UnitId, ImageSourcePropType> = {
  aaGun,
  artillery,
  battleship,
  bomber,
  carrier,
  cruiser,
  destroyer,
  fighter,
  infantry,
  submarine,
  tank,
  transport,
};
