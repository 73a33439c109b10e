import { ARTICLE_SECTION_NAMES, type ArticleRecord } from '@arena/shared';
import type { ReactElement } from 'react';
import { DataTable, SelectInput, TextInput } from 'react-admin';
import {
  choicesFrom,
  FieldRow,
  Panel,
  PickByName,
  RecordForm,
  RecordList,
  showInZone,
  Tag,
  VenueTimeInput,
} from '../frame';
import { ArticleInput } from '../offers/ArticleInput';

const SECTIONS = choicesFrom(ARTICLE_SECTION_NAMES);

export const ArticleList = (): ReactElement => (
  <RecordList
    title="News and Discover"
    hint="The latest three news items are on Home. Discover holds what visitors need to know."
    empty="Start with what visitors ask most: bags, accessibility and parking."
    sort={{ field: 'publishedAt', order: 'DESC' }}
    filters={[
      <PickByName key="venue" source="venueId" reference="venues" label="Venue" alwaysOn />,
      <SelectInput key="section" source="section" choices={SECTIONS} alwaysOn />,
    ]}
  >
    <DataTable.Col source="title" />
    <DataTable.Col<ArticleRecord> source="section" render={({ section }) => ARTICLE_SECTION_NAMES[section]} />
    <DataTable.Col source="venueName" label="Venue" />
    <DataTable.Col<ArticleRecord>
      source="publishedAt"
      label="Date"
      render={({ publishedAt, timeZone }) => publishedAt && showInZone(publishedAt, timeZone)}
    />
    <DataTable.Col<ArticleRecord>
      label="Status"
      render={({ scheduled }) => (
        <Tag tone={scheduled ? 'waiting' : 'good'}>{scheduled ? 'Scheduled' : 'Published'}</Tag>
      )}
    />
  </RecordList>
);

export const ArticleForm = (): ReactElement => (
  <RecordForm defaultValues={{ section: 'news' }}>
    <Panel
      title="Article"
      hint="Fans cannot fetch it, or its pictures, before its date. With no date, it is published as you save."
    >
      <TextInput source="title" />
      <FieldRow>
        <PickByName source="venueId" reference="venues" label="Venue" />
        <SelectInput source="section" choices={SECTIONS} isRequired />
        <VenueTimeInput source="publishedAt" label="Publish at" />
      </FieldRow>
      <ArticleInput source="body" label="Article text" />
    </Panel>
  </RecordForm>
);
