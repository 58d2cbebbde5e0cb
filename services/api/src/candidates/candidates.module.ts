import { Module } from '@nestjs/common';
import { ApplicationsController } from '../applications/applications.controller';
import { IntakeService } from '../applications/intake.service';
import { RejectionEmailsService } from '../applications/rejection-emails.service';
import { StageMovesService } from '../applications/stage-moves.service';
import { SeatsModule } from '../requisitions/seats.module';
import { StagesController } from '../stages/stages.controller';
import { StagesService } from '../stages/stages.service';
import { TimelineController } from '../timeline/timeline.controller';
import { TimelineService } from '../timeline/timeline.service';
import { CandidatesController } from './candidates.controller';
import { CandidatesService } from './candidates.service';
import { MergeService } from './merge.service';
import { ProfileService } from './profile.service';
import { SearchService } from './search/search.service';

@Module({
  imports: [SeatsModule],
  controllers: [StagesController, CandidatesController, ApplicationsController, TimelineController],
  providers: [
    StagesService,
    CandidatesService,
    ProfileService,
    MergeService,
    SearchService,
    IntakeService,
    RejectionEmailsService,
    StageMovesService,
    TimelineService,
  ],
  exports: [IntakeService, ProfileService],
})
export class CandidatesModule {}
