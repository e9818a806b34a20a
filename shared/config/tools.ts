import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Bell from 'lucide-react-native/icons/bell';
import Bitcoin from 'lucide-react-native/icons/bitcoin';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CarFront from 'lucide-react-native/icons/car-front';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Landmark from 'lucide-react-native/icons/landmark';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Percent from 'lucide-react-native/icons/percent';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Tag from 'lucide-react-native/icons/tag';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { plainDecimal } from '@/engine';
import type { Inputs } from '@/shared/entities/inputs';
import type { Scenario } from '@/shared/entities/scenario';
import type { TextKey } from '@/shared/i18n/i18n';

export const TOOL_GROUPS = [
  'loans',
  'savings',
  'salaryAndTax',
  'currency',
  'economy',
  'planning',
  'quickTools',
] as const;

export interface Tool {
  group: (typeof TOOL_GROUPS)[number];
  route: string;
  /** Tells apart the tools that share a route. */
  params?: Record<string, string>;
  icon: LucideIcon;
  /** The four core tools take the ink gradient on Home. */
  core?: boolean;
  /** A tile with a tagline is twice as wide. */
  tagline?: TextKey;
}

/** In Home's order. A tool's short title is the text `tools.names.<id>`. */
const REGISTRY = {
  loan: { group: 'loans', route: 'loan', icon: Landmark, core: true },
  earlyRepayment: { group: 'loans', route: 'early-repayment', icon: FastForward },
  leasing: { group: 'loans', route: 'leasing', icon: CarFront },
  savings: {
    group: 'savings',
    route: 'savings',
    icon: PiggyBank,
    core: true,
    tagline: 'tools.taglines.savings',
  },
  pension: { group: 'savings', route: 'pension', icon: TreePalm },
  salary: {
    group: 'salaryAndTax',
    route: 'salary',
    icon: Wallet,
    core: true,
    tagline: 'tools.taglines.salary',
  },
  vat: { group: 'salaryAndTax', route: 'vat', icon: ReceiptText },
  converter: { group: 'currency', route: 'converter', icon: ArrowLeftRight, core: true },
  alerts: { group: 'currency', route: 'alerts', icon: Bell },
  crypto: { group: 'currency', route: 'crypto', icon: Bitcoin },
  economy: { group: 'economy', route: 'economy', icon: ChartLine, tagline: 'tools.taglines.economy' },
  inflation: { group: 'economy', route: 'inflation', icon: ShoppingBasket },
  debts: { group: 'planning', route: 'debts', icon: ListOrdered },
  netWorth: { group: 'planning', route: 'net-worth', icon: Scale },
  calendar: { group: 'planning', route: 'calendar', icon: CalendarDays },
  discount: { group: 'quickTools', route: 'quick-tools', params: { tool: 'discount' }, icon: BadgePercent },
  margin: { group: 'quickTools', route: 'quick-tools', params: { tool: 'margin' }, icon: Percent },
  split: { group: 'quickTools', route: 'quick-tools', params: { tool: 'split' }, icon: Users },
  unitPrice: { group: 'quickTools', route: 'quick-tools', params: { tool: 'unitPrice' }, icon: Tag },
} satisfies Record<string, Tool>;

export type ToolId = keyof typeof REGISTRY;

export const TOOLS: Record<ToolId, Tool> = REGISTRY;

export function isToolId(id: string): id is ToolId {
  return Object.hasOwn(TOOLS, id);
}

/** The link that opens a tool with these values. An empty field travels as an empty parameter. */
export function toolLink(id: ToolId, inputs: Inputs = {}): Href {
  const values = Object.entries(inputs).map(([name, value]) => [
    name,
    typeof value === 'number' ? plainDecimal(value) : String(value ?? ''),
  ]);
  return { pathname: `/${TOOLS[id].route}`, params: { ...Object.fromEntries(values), ...TOOLS[id].params } };
}

/** Null for a scenario of a tool that this version does not have. */
export function scenarioLink({ tool, inputs, currency }: Scenario): Href | null {
  return isToolId(tool) ? toolLink(tool, { ...inputs, currency }) : null;
}
