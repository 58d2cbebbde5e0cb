import type { ReactElement } from 'react';
import type { Link } from '@/components/navigation/places';
import { CompanySwitch } from '@/components/settings/company-switch';
import { LinkRows } from '@/components/settings/link-rows';
import { Page } from '@/components/ui';

const YOU: Link[] = [
  ['/settings/profile', 'person', 'Profile', 'Name, time zone and password'],
  ['/settings/notifications', 'notifications', 'Notifications', 'Your inbox and email'],
  ['/settings/reminders', 'alarm', 'Reminders', 'Before interviews and tasks'],
  ['/settings/schedule', 'calendar', 'My schedule', 'Calendar sync and busy times'],
  ['/settings/cover', 'airplane', 'Cover', 'Who approves while you are away'],
  ['/settings/deletion', 'trash', 'Data deletion', 'Requests to erase personal data'],
];

const COMPANY: Link[] = [
  ['/settings/company', 'business', 'Company', 'Zone, currency and plan year', 'administer'],
  ['/settings/members', 'people', 'Members and roles', 'Invite people and set their access', 'administer'],
  [
    '/settings/approvals',
    'checkmark-done',
    'Approval policies',
    'Who decides, and in what order',
    'administer',
  ],
  ['/settings/stages', 'git-commit', 'Pipeline stages', 'The steps of an application', 'administer'],
  ['/settings/careers', 'globe', 'Careers page', 'Its address and privacy notice', 'recruit'],
  ['/settings/drafting', 'sparkles', 'AI drafting', 'The model and your standard text', 'administer'],
];

const DOCUMENTS: Link[] = [
  ['/settings/templates', 'document-text', 'Offer templates', 'Letters and their fields', 'recruit'],
  ['/settings/letterhead', 'ribbon', 'Letterhead', 'Logo, address and signatory', 'administer'],
  ['/settings/questionnaires', 'help-circle', 'Questionnaires', 'Questions to send to candidates', 'recruit'],
  ['/settings/onboarding', 'checkbox', 'Onboarding checklist', 'The tasks of a new hire', 'recruit'],
];

export default function SettingsRoute(): ReactElement {
  return (
    <Page title="Settings">
      <LinkRows title="You" links={YOU} />
      <CompanySwitch />
      <LinkRows title="Company" links={COMPANY} />
      <LinkRows title="Letters and forms" links={DOCUMENTS} />
    </Page>
  );
}
