import alternatives from './alternatives.json';
import choosingGrass from './choosing-grass.json';
import equipment from './equipment.json';
import feeding from './feeding.json';
import homeRemedies from './home-remedies.json';
import mowing from './mowing.json';
import pesticideSafety from './pesticide-safety.json';
import petsAndChildren from './pets-and-children.json';
import seasons from './seasons.json';
import seeding from './seeding.json';
import shade from './shade.json';
import soil from './soil.json';
import turfing from './turfing.json';
import watering from './watering.json';
import weather from './weather.json';
import weedControl from './weed-control.json';

export default [
  alternatives,
  choosingGrass,
  equipment,
  feeding,
  homeRemedies,
  mowing,
  pesticideSafety,
  petsAndChildren,
  seasons,
  seeding,
  shade,
  soil,
  turfing,
  watering,
  weather,
  weedControl,
] as unknown[][];
