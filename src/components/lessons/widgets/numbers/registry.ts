import { AreaModelWidget } from './AreaModelWidget';
import { BalanceWidget } from './BalanceWidget';
import { BalanceRemovalWidget } from './BalanceRemovalWidget';
import { CalendarWidget } from './CalendarWidget';
import { ClockWidget } from './ClockWidget';
import { CoinsWidget } from './CoinsWidget';
import { DigitCardsWidget } from './DigitCardsWidget';
import { FactorPairsWidget } from './FactorPairsWidget';
import { FactorTreeWidget } from './FactorTreeWidget';
import { FractionBarsWidget } from './FractionBarsWidget';
import { FractionProductWidget } from './FractionProductWidget';
import { FunctionMachineWidget } from './FunctionMachineWidget';
import { GrowingPatternWidget } from './GrowingPatternWidget';
import { HundredChartWidget } from './HundredChartWidget';
import { InequalityLineWidget } from './InequalityLineWidget';
import { MeanWidget } from './MeanWidget';
import { MotionWidget } from './MotionWidget';
import { NumberJumpsWidget } from './NumberJumpsWidget';
import { NumberLineWidget } from './NumberLineWidget';
import { PercentBarWidget } from './PercentBarWidget';
import { PercentChangeWidget } from './PercentChangeWidget';
import { PlaceValueWidget } from './PlaceValueWidget';
import { RatioBarWidget } from './RatioBarWidget';
import { RemainderClockWidget } from './RemainderClockWidget';
import { SquareDifferenceWidget } from './SquareDifferenceWidget';
import { StatisticsWidget } from './StatisticsWidget';
import { TankWidget } from './TankWidget';

export const NUMBER_WIDGET_VIEWS = {
  areaModel: AreaModelWidget,
  balance: BalanceWidget,
  balanceRemoval: BalanceRemovalWidget,
  calendar: CalendarWidget,
  clock: ClockWidget,
  coins: CoinsWidget,
  digitCards: DigitCardsWidget,
  factorPairs: FactorPairsWidget,
  factorTree: FactorTreeWidget,
  fractionBars: FractionBarsWidget,
  fractionProduct: FractionProductWidget,
  functionMachine: FunctionMachineWidget,
  growingPattern: GrowingPatternWidget,
  hundredChart: HundredChartWidget,
  inequalityLine: InequalityLineWidget,
  mean: MeanWidget,
  motion: MotionWidget,
  numberJumps: NumberJumpsWidget,
  numberLine: NumberLineWidget,
  percentBar: PercentBarWidget,
  percentChange: PercentChangeWidget,
  placeValue: PlaceValueWidget,
  ratioBar: RatioBarWidget,
  remainderClock: RemainderClockWidget,
  squareDifference: SquareDifferenceWidget,
  statistics: StatisticsWidget,
  tank: TankWidget,
};
