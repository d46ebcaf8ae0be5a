import equipment from './equipment.json';
import mowing from './mowing.json';
import watering from './watering.json';

export default [equipment, mowing, watering] as unknown[][];
