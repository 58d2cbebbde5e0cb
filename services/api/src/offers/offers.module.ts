import { Module } from '@nestjs/common';
import { ApprovalsModule } from '../approvals/approvals.module';
import { DocumentsModule } from '../documents/documents.module';
import { LettersModule } from '../letters/letters.module';
import { SeatsModule } from '../requisitions/seats.module';
import { ClosingService } from './closing.service';
import { CountersigningService } from './countersigning.service';
import { DraftsService } from './drafts.service';
import { OfferApprovalsService } from './offer-approvals.service';
import { OfferLettersService } from './offer-letters.service';
import { OfferPostService } from './offer-post.service';
import { OfferPromptsService } from './offer-prompts.service';
import { OfferUpkeepService } from './offer-upkeep.service';
import { OfferViewsService } from './offer-views.service';
import { OffersController } from './offers.controller';
import { SealService } from './seal/seal.service';
import { SendingService } from './sending.service';
import { CodesService } from './signing/codes.service';
import { LinksService } from './signing/links.service';
import { SigningSettingsService } from './signing/signing-settings.service';
import { SigningController } from './signing/signing.controller';
import { SigningService } from './signing/signing.service';

@Module({
  imports: [ApprovalsModule, DocumentsModule, LettersModule, SeatsModule],
  controllers: [OffersController, SigningController],
  providers: [
    ClosingService,
    CodesService,
    CountersigningService,
    DraftsService,
    LinksService,
    OfferApprovalsService,
    OfferLettersService,
    OfferPostService,
    OfferPromptsService,
    OfferUpkeepService,
    OfferViewsService,
    SealService,
    SendingService,
    SigningService,
    SigningSettingsService,
  ],
})
export class OffersModule {}
