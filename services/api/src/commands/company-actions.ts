import type { NewCompany } from '@hiring/shared/accounts';
import { field } from '@hiring/shared/api';
import { CompaniesService } from '../companies/companies.service';
import { OperatorError } from '../config/operator-error';
import { Database } from '../database/database';
import { COMPANY, type Db } from '../database/scope';
import type { Company, CompanyStatus } from '../generated/client';
import { withServices } from './with-services';

export async function create(details: NewCompany): Promise<void> {
  const { company, keptPassword } = await withServices((app) => app.get(CompaniesService).create(details));
  if (keptPassword) console.error(`${details.adminEmail} already has a password, which stays as it is.`);
  console.log(JSON.stringify({ id: company.id, slug: company.slug }));
}

export async function list(): Promise<void> {
  const companies = await withServices((app) =>
    app.get(Database).unscoped.company.findMany({ orderBy: { id: 'asc' } }),
  );
  for (const { id, status, name } of companies) console.log(`${id}  ${status.padEnd(9)}  ${name}`);
}

async function changeStatus(db: Db, status: CompanyStatus): Promise<Company | null> {
  const { count } = await db.company.updateMany({ where: { status: { not: status } }, data: { status } });
  // During a suspension, the old sessions are answered with its reason.
  if (count > 0 && status === 'active') {
    await db.sql`DELETE FROM "Session" WHERE "memberId" IN (SELECT id FROM "Member" WHERE "companyId" = ${COMPANY})`;
  }
  return db.company.findFirst();
}

export async function setStatus(id: string, status: CompanyStatus): Promise<void> {
  const company =
    field.id.safeParse(id).success &&
    (await withServices((app) =>
      app.get(Database).transaction({ companyId: id }, (db) => changeStatus(db, status)),
    ));
  if (!company) throw new OperatorError(`No company has the id ${id}. "hiring company list" shows them.`);
  console.log(`${company.name} is ${status}.`);
}
