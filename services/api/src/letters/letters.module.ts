import { Module } from '@nestjs/common';
import { LetterheadController } from './letterhead.controller';
import { LetterheadService } from './letterhead.service';
import { LettersService } from './letters.service';
import { Press } from './press';
import { TemplatesController } from './templates.controller';
import { TemplatesService } from './templates.service';

@Module({
  controllers: [TemplatesController, LetterheadController],
  providers: [Press, LettersService, TemplatesService, LetterheadService],
  exports: [LettersService],
})
export class LettersModule {}
