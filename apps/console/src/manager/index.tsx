import { personRecords } from '@arena/shared';
import BooksIcon from '@mui/icons-material/FactCheckOutlined';
import PeopleIcon from '@mui/icons-material/GroupOutlined';
import LogIcon from '@mui/icons-material/HistoryOutlined';
import UncollectedIcon from '@mui/icons-material/HourglassBottomOutlined';
import ReportIcon from '@mui/icons-material/InsertChartOutlined';
import OrdersIcon from '@mui/icons-material/ReceiptLongOutlined';
import TonightIcon from '@mui/icons-material/SpeedOutlined';
import RefundsIcon from '@mui/icons-material/UndoOutlined';
import type { ConsoleArea } from '../frame';
import { AuditList } from './AuditList';
import { BooksPage } from './money/BooksPage';
import { RefundList } from './money/RefundList';
import { ReportPage } from './money/ReportPage';
import { OrderList } from './orders/OrderList';
import { OrderPage } from './orders/OrderPage';
import { UncollectedPage } from './orders/UncollectedPage';
import { PersonList } from './people/PersonList';
import { PersonPage } from './people/PersonPage';
import { ConflictList } from './tonight/LaneConflicts';
import { TonightPage } from './tonight/TonightPage';

export const managerArea: ConsoleArea = {
  resources: [
    { records: { name: 'orders' }, noun: 'order', nameOf: 'orderCode', list: OrderList, detail: OrderPage },
    { records: { name: 'refunds' }, noun: 'refund', nameOf: 'orderCode', list: RefundList },
    {
      records: personRecords,
      noun: 'person',
      plural: 'people',
      nameOf: 'displayName',
      list: PersonList,
      detail: PersonPage,
    },
    { records: { name: 'lane-conflicts' }, noun: 'lane conflict', nameOf: 'orderCode', list: ConflictList },
    { records: { name: 'credit-entries' }, noun: 'entry', plural: 'entries' },
    { records: { name: 'audit' }, noun: 'entry', plural: 'entries', nameOf: 'summary', list: AuditList },
  ],
  pages: [
    { path: '/tonight', page: TonightPage },
    { path: '/uncollected', page: UncollectedPage },
    { path: '/report', page: ReportPage },
    { path: '/books', page: BooksPage },
  ],
  menu: [
    { group: 'Tonight', label: 'At a glance', to: '/tonight', icon: TonightIcon },
    { group: 'Tonight', label: 'Orders', to: '/orders', icon: OrdersIcon },
    { group: 'Money', label: 'Report', to: '/report', icon: ReportIcon },
    { group: 'Money', label: 'Refunds', to: '/refunds', icon: RefundsIcon },
    { group: 'Money', label: 'Uncollected', to: '/uncollected', icon: UncollectedIcon },
    { group: 'Money', label: 'Books check', to: '/books', icon: BooksIcon },
    { group: 'Set-up', label: 'People', to: '/people', icon: PeopleIcon },
    { group: 'Set-up', label: 'Audit log', to: '/audit', icon: LogIcon },
  ],
};
