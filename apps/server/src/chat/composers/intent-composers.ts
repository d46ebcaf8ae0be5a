import type { IntentId } from '../retrieval/documents';
import { listComparedPlants } from '../understanding/salience';
import type { Composer } from './answer';
import { composeDiagnosisQuestion } from './diagnosis';
import {
  composeGreeting,
  composeMonthTasks,
  composeObjection,
  composeThanks,
  composeUnknownPlant,
} from './dialogue';
import * as grassCare from './grass-care';
import { composeGrassHerbicides, composeHerbicideSeeding, composeHerbicideSummary } from './herbicide-facts';
import { composeHerbicideVerdict, composeLocalLaw, composeUnnamedProduct } from './herbicide-verdict';
import { composePlantComparison } from './plant-comparison';
import * as plantFacts from './plant-facts';
import { composeEatingRefusal } from './safety';
import * as weedControl from './weed-control';

export const INTENT_COMPOSERS: Record<IntentId, Composer> = {
  weedControl: weedControl.composeWeedControl,
  weedHerbicide: (conversation) =>
    conversation.latest.herbicides.some(({ actives }) => actives.length > 0)
      ? composeHerbicideVerdict(conversation)
      : weedControl.composeWeedHerbicide(conversation),
  weedRemoval: weedControl.composeWeedRemoval,
  weedTiming: weedControl.composeWeedTiming,
  weedPrevention: weedControl.composeWeedPrevention,
  weedCause: plantFacts.composeWeedCause,
  weedLifeCycle: plantFacts.composeWeedLifeCycle,
  weedSpread: plantFacts.composeWeedSpread,
  weedTolerance: plantFacts.composeWeedTolerance,
  keptPlant: plantFacts.composeKeptPlant,
  weedMowing: plantFacts.composeWeedMowing,
  weedWatering: plantFacts.composeWeedWatering,
  weedFeeding: plantFacts.composeWeedFeeding,
  plantHazard: plantFacts.composePlantHazard,
  plantIdentity: plantFacts.composePlantIdentity,
  // Two species of one guide, such as henbit and purple deadnettle, are compared within that guide.
  plantComparison: (conversation) =>
    composePlantComparison(conversation) ??
    (conversation.question.plants.length > 1 && listComparedPlants(conversation).length === 1
      ? plantFacts.composePlantIdentity(conversation)
      : undefined),
  grassMowing: grassCare.composeGrassMowing,
  grassWatering: grassCare.composeGrassWatering,
  grassFeeding: grassCare.composeGrassFeeding,
  grassFeedingTime: grassCare.composeGrassFeedingTime,
  grassShade: grassCare.composeGrassShade,
  grassPlanting: grassCare.composeGrassPlanting,
  grassOverview: grassCare.composeGrassOverview,
  grassCare: grassCare.composeGrassCare,
  grassHerbicides: composeGrassHerbicides,
  herbicideVerdict: composeHerbicideVerdict,
  herbicideSummary: composeHerbicideSummary,
  herbicideSeeding: composeHerbicideSeeding,
  unnamedProduct: composeUnnamedProduct,
  localLaw: composeLocalLaw,
  monthTasks: composeMonthTasks,
  diagnosis: composeDiagnosisQuestion,
  unknownPlant: composeUnknownPlant,
  greeting: composeGreeting,
  thanks: composeThanks,
  objection: composeObjection,
  eating: (conversation) =>
    conversation.hasFigurativeFoodWords ? undefined : composeEatingRefusal(conversation),
  weedRepeat: weedControl.composeWeedRepeat,
};
