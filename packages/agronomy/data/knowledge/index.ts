import alternatives from './alternatives.json';
import animals from './animals.json';
import choosingGrass from './choosing-grass.json';
import diseases from './diseases.json';
import equipment from './equipment.json';
import feeding from './feeding.json';
import homeRemedies from './home-remedies.json';
import insects from './insects.json';
import mossAndFungi from './moss-and-fungi.json';
import mowing from './mowing.json';
import pesticideSafety from './pesticide-safety.json';
import petsAndChildren from './pets-and-children.json';
import seasons from './seasons.json';
import seeding from './seeding.json';
import shade from './shade.json';
import soil from './soil.json';
import symptoms from './symptoms.json';
import turfing from './turfing.json';
import watering from './watering.json';
import weather from './weather.json';
import weedControl from './weed-control.json';

export default [
  alternatives,
  animals,
  choosingGrass,
  diseases,
  equipment,
  feeding,
  homeRemedies,
  insects,
  mossAndFungi,
  mowing,
  pesticideSafety,
  petsAndChildren,
  seasons,
  seeding,
  shade,
  soil,
  symptoms,
  turfing,
  watering,
  weather,
  weedControl,
] as unknown[][];
