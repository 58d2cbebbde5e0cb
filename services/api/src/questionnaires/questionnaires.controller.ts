import { questionnaireApi as api } from '@hiring/shared/questionnaires';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { AnswersService } from './answers.service';
import { QuestionnairesService } from './questionnaires.service';
import { SendsService } from './sends.service';

@Controller()
export class QuestionnairesController {
  constructor(
    private readonly questionnaires: QuestionnairesService,
    private readonly sends: SendsService,
    private readonly answers: AnswersService,
  ) {}

  @Route(api.list)
  list({ caller, query }: Call<typeof api.list>): Reply<typeof api.list> {
    return this.questionnaires.list(caller, query);
  }

  @Route(api.create)
  create({ caller, body }: Call<typeof api.create>): Reply<typeof api.create> {
    return this.questionnaires.create(caller, body);
  }

  @Route(api.read)
  read({ caller, params }: Call<typeof api.read>): Reply<typeof api.read> {
    return this.questionnaires.read(caller, params.id);
  }

  @Route(api.update)
  update({ caller, params, body }: Call<typeof api.update>): Reply<typeof api.update> {
    return this.questionnaires.update(caller, params.id, body);
  }

  @Route(api.remove)
  remove({ caller, params }: Call<typeof api.remove>): Reply<typeof api.remove> {
    return this.questionnaires.remove(caller, params.id);
  }

  @Route(api.send)
  send({ caller, params, body }: Call<typeof api.send>): Reply<typeof api.send> {
    return this.sends.send(caller, params.id, body);
  }

  @Route(api.sent)
  sent({ caller, params, query }: Call<typeof api.sent>): Reply<typeof api.sent> {
    return this.sends.list(caller, params.id, query);
  }

  @Route(api.open)
  open({ params }: Call<typeof api.open>): Reply<typeof api.open> {
    return this.answers.open(params.token);
  }

  @Route(api.answer)
  answer({ params, body }: Call<typeof api.answer>): Reply<typeof api.answer> {
    return this.answers.answer(params.token, body.answers, body.locale);
  }
}
