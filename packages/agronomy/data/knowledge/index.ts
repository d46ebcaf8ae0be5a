import choosingGrass from './choosing-grass.json';
import equipment from './equipment.json';
import feeding from './feeding.json';
import mowing from './mowing.json';
import seasons from './seasons.json';
import seeding from './seeding.json';
import shade from './shade.json';
import soil from './soil.json';
import turfing from './turfing.json';
import watering from './watering.json';
import weather from './weather.json';

export default [
  choosingGrass,
  equipment,
  feeding,
  mowing,
  seasons,
  seeding,
  shade,
  soil,
  turfing,
  watering,
  weather,
] as unknown[][];
