import { showPounds, type ImportPlan, type PlannedItem } from '@arena/shared';
import { Table, TableBody, TableCell, TableHead, TableRow, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { Panel, Tag } from '../../frame';
import { PlanSummary } from './PlanSummary';
import { StepFooter } from './StepFooter';
import type { Wizard } from './use-menu-import';

const PlannedRow = ({ item }: { item: PlannedItem }): ReactElement => (
  <TableRow>
    <TableCell>{item.row}</TableCell>
    <TableCell>
      {item.label} {item.ageRestricted && <Tag tone="staff">18+</Tag>}
    </TableCell>
    <TableCell>{item.section}</TableCell>
    <TableCell align="right">{showPounds(item.pricePence)}</TableCell>
    <TableCell>
      {item.action === 'add' && <Tag tone="good">New</Tag>}
      {item.changes.map(({ what, from, to }) => (
        <div key={what}>
          {what}: {from || 'none'} → <b>{to || 'none'}</b>
        </div>
      ))}
    </TableCell>
  </TableRow>
);

export function PreviewStep({ wizard, plan }: { wizard: Wizard; plan: ImportPlan }): ReactElement {
  const touched = ['change', 'add'].flatMap((wanted) => plan.items.filter(({ action }) => action === wanted));
  return (
    <>
      <PlanSummary plan={plan} />
      {touched.length > 0 && (
        <Panel flush title="What will change">
          <Table size="small">
            <TableHead>
              <TableRow>
                <TableCell>Row</TableCell>
                <TableCell>Item</TableCell>
                <TableCell>Section</TableCell>
                <TableCell align="right">Price</TableCell>
                <TableCell>Change</TableCell>
              </TableRow>
            </TableHead>
            <TableBody>
              {touched.map((item, index) => (
                <PlannedRow key={index} item={item} />
              ))}
            </TableBody>
          </Table>
        </Panel>
      )}
      {plan.leftAlone.length > 0 && (
        <Panel
          title="Staying as they are"
          hint="These are on the menu, and the file has no usable row for them."
        >
          <Typography>{plan.leftAlone.join(', ')}</Typography>
        </Panel>
      )}
      <StepFooter
        wizard={wizard}
        label="Import"
        blockedBy={touched.length === 0 && 'The menu already matches this file.'}
        onNext={wizard.finish}
      />
    </>
  );
}
