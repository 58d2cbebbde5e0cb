import { Module } from '@nestjs/common';
import { CompanyTextService } from './company-text.service';
import { DraftingController } from './drafting.controller';
import { DraftsService } from './drafts.service';
import { ModelService } from './model.service';

@Module({ controllers: [DraftingController], providers: [CompanyTextService, DraftsService, ModelService] })
export class DraftingModule {}
