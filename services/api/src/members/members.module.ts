import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module';
import { InvitationsService } from './invitations.service';
import { MembersController } from './members.controller';
import { MembersService } from './members.service';

@Module({
  imports: [AuthModule],
  controllers: [MembersController],
  providers: [MembersService, InvitationsService],
  exports: [MembersService],
})
export class MembersModule {}
