import twoFourD from './2-4-d.json';
import aminocyclopyrachlor from './aminocyclopyrachlor.json';
import aminopyralid from './aminopyralid.json';
import atrazine from './atrazine.json';
import bromoxynil from './bromoxynil.json';
import carfentrazone from './carfentrazone.json';
import clethodim from './clethodim.json';
import clopyralid from './clopyralid.json';
import dcpa from './dcpa.json';
import dicamba from './dicamba.json';
import diclofop from './diclofop.json';
import diflufenican from './diflufenican.json';
import diquat from './diquat.json';
import dithiopyr from './dithiopyr.json';
import fenoxaprop from './fenoxaprop.json';
import ferrousSulfate from './ferrous-sulfate.json';
import fluazifop from './fluazifop.json';
import fluroxypyr from './fluroxypyr.json';
import glufosinate from './glufosinate.json';
import glyphosate from './glyphosate.json';
import halosulfuron from './halosulfuron.json';
import imazapyr from './imazapyr.json';
import imazaquin from './imazaquin.json';
import ironHedta from './iron-hedta.json';
import isoxaben from './isoxaben.json';
import mcpa from './mcpa.json';
import mcpp from './mcpp.json';
import mesotrione from './mesotrione.json';
import metsulfuron from './metsulfuron.json';
import msma from './msma.json';
import oxadiazon from './oxadiazon.json';
import paraquat from './paraquat.json';
import pelargonicAcid from './pelargonic-acid.json';
import pendimethalin from './pendimethalin.json';
import picloram from './picloram.json';
import prodiamine from './prodiamine.json';
import pronamide from './pronamide.json';
import quinclorac from './quinclorac.json';
import sethoxydim from './sethoxydim.json';
import sulfentrazone from './sulfentrazone.json';
import thiencarbazone from './thiencarbazone.json';
import topramezone from './topramezone.json';
import triclopyr from './triclopyr.json';

export default [
  twoFourD,
  aminocyclopyrachlor,
  aminopyralid,
  atrazine,
  bromoxynil,
  carfentrazone,
  clethodim,
  clopyralid,
  dcpa,
  dicamba,
  diclofop,
  diflufenican,
  diquat,
  dithiopyr,
  fenoxaprop,
  ferrousSulfate,
  fluazifop,
  fluroxypyr,
  glufosinate,
  glyphosate,
  halosulfuron,
  imazapyr,
  imazaquin,
  ironHedta,
  isoxaben,
  mcpa,
  mcpp,
  mesotrione,
  metsulfuron,
  msma,
  oxadiazon,
  paraquat,
  pelargonicAcid,
  pendimethalin,
  picloram,
  prodiamine,
  pronamide,
  quinclorac,
  sethoxydim,
  sulfentrazone,
  thiencarbazone,
  topramezone,
  triclopyr,
] as unknown[];
