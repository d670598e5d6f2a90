import { areaModel, areaModelSchema } from './areaModel';
import { balanceModel, balanceSchema } from './balance';
import { balanceRemovalModel, balanceRemovalSchema } from './balanceRemoval';
import { calendarModel, calendarSchema } from './calendar';
import { clockModel, clockSchema } from './clock';
import { coinsModel, coinsSchema } from './coins';
import { digitCardsModel, digitCardsSchema } from './digitCards';
import { factorPairsModel, factorPairsSchema } from './factorPairs';
import { factorTreeModel, factorTreeSchema } from './factorTree';
import { fractionBarsModel, fractionBarsSchema } from './fractionBars';
import { fractionProductModel, fractionProductSchema } from './fractionProduct';
import { functionMachineModel, functionMachineSchema } from './functionMachine';
import { growingPatternModel, growingPatternSchema } from './growingPattern';
import { hundredChartModel, hundredChartSchema } from './hundredChart';
import { inequalityLineModel, inequalityLineSchema } from './inequalityLine';
import { meanModel, meanSchema } from './mean';
import { motionModel, motionSchema } from './motion';
import { numberJumpsModel, numberJumpsSchema } from './numberJumps';
import { numberLineModel, numberLineSchema } from './numberLine';
import { percentBarModel, percentBarSchema } from './percentBar';
import { percentChangeModel, percentChangeSchema } from './percentChange';
import { placeValueModel, placeValueSchema } from './placeValue';
import { ratioBarModel, ratioBarSchema } from './ratioBar';
import { remainderClockModel, remainderClockSchema } from './remainderClock';
import {
  squareDifferenceModel,
  squareDifferenceSchema,
} from './squareDifference';
import { statisticsModel, statisticsSchema } from './statistics';
import { tankModel, tankSchema } from './tank';

export const NUMBER_WIDGET_SCHEMAS = [
  areaModelSchema,
  balanceSchema,
  balanceRemovalSchema,
  calendarSchema,
  clockSchema,
  coinsSchema,
  digitCardsSchema,
  factorPairsSchema,
  factorTreeSchema,
  fractionBarsSchema,
  fractionProductSchema,
  functionMachineSchema,
  growingPatternSchema,
  hundredChartSchema,
  inequalityLineSchema,
  meanSchema,
  motionSchema,
  numberJumpsSchema,
  numberLineSchema,
  percentBarSchema,
  percentChangeSchema,
  placeValueSchema,
  ratioBarSchema,
  remainderClockSchema,
  squareDifferenceSchema,
  statisticsSchema,
  tankSchema,
] as const;

export const NUMBER_WIDGET_MODELS = {
  areaModel,
  balance: balanceModel,
  balanceRemoval: balanceRemovalModel,
  calendar: calendarModel,
  clock: clockModel,
  coins: coinsModel,
  digitCards: digitCardsModel,
  factorPairs: factorPairsModel,
  factorTree: factorTreeModel,
  fractionBars: fractionBarsModel,
  fractionProduct: fractionProductModel,
  functionMachine: functionMachineModel,
  growingPattern: growingPatternModel,
  hundredChart: hundredChartModel,
  inequalityLine: inequalityLineModel,
  mean: meanModel,
  motion: motionModel,
  numberJumps: numberJumpsModel,
  numberLine: numberLineModel,
  percentBar: percentBarModel,
  percentChange: percentChangeModel,
  placeValue: placeValueModel,
  ratioBar: ratioBarModel,
  remainderClock: remainderClockModel,
  squareDifference: squareDifferenceModel,
  statistics: statisticsModel,
  tank: tankModel,
};
