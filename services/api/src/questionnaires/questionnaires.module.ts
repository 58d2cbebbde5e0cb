import { Module } from '@nestjs/common';
import { AnswersService } from './answers.service';
import { QuestionnairesController } from './questionnaires.controller';
import { QuestionnairesService } from './questionnaires.service';
import { SendsService } from './sends.service';

@Module({
  controllers: [QuestionnairesController],
  providers: [QuestionnairesService, SendsService, AnswersService],
})
export class QuestionnairesModule {}
