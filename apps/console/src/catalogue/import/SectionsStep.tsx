import { CATEGORY_NAMES, type ImportPlan, type SectionChoice } from '@arena/shared';
import { Table, TableBody, TableCell, TableHead, TableRow, TextField, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { Panel } from '../../frame';
import { RowNotes } from './PlanSummary';
import { StepFooter } from './StepFooter';
import type { Wizard } from './use-menu-import';

type Setting = Exclude<keyof SectionChoice, 'name'>;
type Section = ImportPlan['sections'][number];

const UK_VAT_RATES = [20, 5, 0];
const HEADINGS: Record<Setting, string> = { category: 'Kind', vatPercent: 'VAT', ageRestricted: 'Age' };
const SETTINGS = Object.keys(HEADINGS) as Setting[];

function optionsFor(
  setting: Setting,
  { vatPercent }: Section,
): [value: SectionChoice[Setting] | string, label: string][] {
  if (setting === 'category') return Object.entries(CATEGORY_NAMES);
  if (setting === 'ageRestricted')
    return [
      [false, 'Any age'],
      [true, '18 and over'],
    ];
  return [...new Set([...UK_VAT_RATES, vatPercent ?? 0])].map((rate) => [rate, `${rate}%`]);
}

export function SectionsStep({ wizard, plan }: { wizard: Wizard; plan: ImportPlan }): ReactElement {
  const [sections, setSections] = useState(plan.sections);

  function picker(proposed: Section, index: number, setting: Setting): ReactElement {
    const choose = (json: string): void =>
      setSections(sections.map((one, at) => (at === index ? { ...one, [setting]: JSON.parse(json) } : one)));
    return (
      <TableCell key={setting} width={180}>
        <TextField
          select
          fullWidth
          size="small"
          margin="none"
          value={JSON.stringify(sections[index]![setting])}
          onChange={({ target }) => choose(target.value)}
          slotProps={{
            select: { native: true },
            htmlInput: { 'aria-label': `${proposed.name || 'No section'}: ${HEADINGS[setting]}` },
          }}
        >
          {proposed[setting] === null && <option value="null">Item by item</option>}
          {optionsFor(setting, proposed).map(([value, label]) => (
            <option key={label} value={JSON.stringify(value)}>
              {label}
            </option>
          ))}
        </TextField>
      </TableCell>
    );
  }

  if (sections.length === 0) {
    return (
      <>
        <RowNotes severity="error" title="No row could be used" notes={plan.skipped} />
        <StepFooter
          wizard={wizard}
          label="Confirm sections"
          blockedBy="Check the columns, or the file."
          onNext={wizard.back}
        />
      </>
    );
  }
  return (
    <>
      <Panel
        flush
        title="Confirm each section"
        hint="Credit pays for food and drink only. An item that the file marks as alcohol is always 18 and over."
      >
        <Table sx={{ minWidth: 760 }}>
          <TableHead>
            <TableRow>
              <TableCell>Section</TableCell>
              <TableCell align="right">Rows</TableCell>
              {SETTINGS.map((setting) => (
                <TableCell key={setting}>{HEADINGS[setting]}</TableCell>
              ))}
            </TableRow>
          </TableHead>
          <TableBody>
            {plan.sections.map((section, index) => (
              <TableRow key={section.name}>
                <TableCell>
                  <b>{section.name || 'No section'}</b>
                  <Typography variant="caption" component="p">
                    {section.examples.join(', ')}
                  </Typography>
                </TableCell>
                <TableCell align="right">{section.rows}</TableCell>
                {SETTINGS.map((setting) => picker(section, index, setting))}
              </TableRow>
            ))}
          </TableBody>
        </Table>
      </Panel>
      <StepFooter wizard={wizard} label="Confirm sections" onNext={() => wizard.confirmSections(sections)} />
    </>
  );
}
