import { Module, type DynamicModule } from '@nestjs/common';
import { AnalyticsModule } from './analytics/analytics.module';
import { ApprovalsModule } from './approvals/approvals.module';
import { AuthModule } from './auth/auth.module';
import { CalendarModule } from './calendar/calendar.module';
import { CandidatesModule } from './candidates/candidates.module';
import { CareersModule } from './careers/careers.module';
import { CompaniesModule } from './companies/companies.module';
import type { Config } from './config/config';
import { CorrespondenceModule } from './correspondence/correspondence.module';
import { DeletionModule } from './deletion/deletion.module';
import { DemoModule } from './demo/demo.module';
import { DocumentsModule } from './documents/documents.module';
import { DraftingModule } from './drafting/drafting.module';
import { HeadcountModule } from './headcount/headcount.module';
import { HealthController } from './health/health.controller';
import { HomeModule } from './home/home.module';
import { InterviewsModule } from './interviews/interviews.module';
import { LettersModule } from './letters/letters.module';
import { MembersModule } from './members/members.module';
import { NotificationsModule } from './notifications/notifications.module';
import { OffersModule } from './offers/offers.module';
import { OnboardingModule } from './onboarding/onboarding.module';
import { PlatformModule } from './platform.module';
import { QuestionnairesModule } from './questionnaires/questionnaires.module';
import { RequisitionsModule } from './requisitions/requisitions.module';

@Module({
  imports: [
    AuthModule,
    CompaniesModule,
    MembersModule,
    HomeModule,
    NotificationsModule,
    HeadcountModule,
    ApprovalsModule,
    RequisitionsModule,
    DraftingModule,
    CandidatesModule,
    DocumentsModule,
    CareersModule,
    CorrespondenceModule,
    QuestionnairesModule,
    InterviewsModule,
    CalendarModule,
    LettersModule,
    OffersModule,
    OnboardingModule,
    AnalyticsModule,
    DeletionModule,
  ],
  controllers: [HealthController],
})
export class AppModule {
  static with(config: Config): DynamicModule {
    return {
      module: AppModule,
      imports: [PlatformModule.with(config), ...(config.settings.demo ? [DemoModule] : [])],
    };
  }
}
