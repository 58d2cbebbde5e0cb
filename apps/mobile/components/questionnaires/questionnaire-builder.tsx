import {
  MOST_QUESTIONS,
  QUESTION_TYPE_LABELS,
  questionnaireApi,
  questionnaireDraftSchema,
  type Question,
  type Questionnaire,
} from '@hiring/shared/questionnaires';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Button, Card, ChipField, FormPage, IconButton, optionsOf, Row, TextField } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { useSchemaForm } from '@/lib/form';
import { goBack } from '@/lib/navigation';
import { refreshAll, useAction } from '@/lib/queries';
import { showFailure } from '@/lib/toast';

const blank = (): Question => ({ id: randomUUID(), type: 'text', label: '' });

export function QuestionnaireBuilder({ saved }: { saved?: Questionnaire }): ReactElement {
  const [first] = useState(blank);
  const form = useSchemaForm(questionnaireDraftSchema, {
    title: saved?.title ?? '',
    questions: saved?.questions ?? [first],
  });
  const create = useAction(questionnaireApi.create, { done: 'Questionnaire saved' });
  const update = useAction(questionnaireApi.update, { done: 'Questionnaire saved' });
  const remove = useAction(questionnaireApi.remove, { done: 'Questionnaire deleted', refresh: false });
  const [deleting, setDeleting] = useState(false);
  const { value: questions, onChange: setQuestions } = form.bind('questions');

  async function askToDelete(id: string): Promise<void> {
    const message = 'Those already sent, and their answers, stay.';
    if (!(await confirm({ title: 'Delete this questionnaire?', message, yes: 'Delete', danger: true })))
      return;
    setDeleting(true);
    try {
      await remove.run({ params: { id } });
      goBack();
      await refreshAll();
    } catch (error) {
      setDeleting(false);
      showFailure(error);
    }
  }

  function moveUp(index: number): void {
    const moved = [...questions];
    moved.splice(index - 1, 0, ...moved.splice(index, 1));
    setQuestions(moved);
  }

  return (
    <FormPage
      needs="recruit"
      title={saved ? 'Questionnaire' : 'New questionnaire'}
      form={{ ...form, unsaved: form.unsaved && !deleting }}
      saveLabel="Save questionnaire"
      onSave={(body) =>
        (saved ? update.run({ params: { id: saved.id }, body }) : create.run({ body })).then(goBack)
      }
      actions={
        saved && (
          <IconButton
            icon="trash-outline"
            label="Delete questionnaire"
            writes
            onPress={() => askToDelete(saved.id)}
          />
        )
      }
    >
      <Card>
        <TextField
          label="Title"
          hint={saved ? 'Changes do not affect those already sent.' : 'The candidate sees it too.'}
          {...form.bind('title')}
        />
      </Card>
      {questions.map(({ id, type }, index) => {
        const options = form.bind(`questions.${index}.options`);
        const name = `question ${index + 1}`;
        return (
          <Card
            key={id}
            title={`Question ${index + 1}`}
            aside={
              <Row gap={0}>
                <IconButton
                  icon="arrow-up"
                  label={`Move ${name} up`}
                  disabled={index === 0}
                  onPress={() => moveUp(index)}
                />
                <IconButton
                  icon="close"
                  label={`Remove ${name}`}
                  disabled={questions.length === 1}
                  onPress={() => setQuestions(questions.filter((each) => each.id !== id))}
                />
              </Row>
            }
          >
            <TextField label="What do you ask?" {...form.bind(`questions.${index}.label`)} />
            <ChipField
              label="Answer"
              options={optionsOf(QUESTION_TYPE_LABELS)}
              {...form.bind(`questions.${index}.type`)}
            />
            {type === 'single_choice' && (
              <TextField
                label="Options"
                hint="One on each line."
                multiline
                error={options.error}
                value={options.value?.join('\n')}
                onChange={(text) => options.onChange(text.split('\n'))}
              />
            )}
          </Card>
        );
      })}
      {questions.length < MOST_QUESTIONS && (
        <Button
          label="Add question"
          icon="add"
          look="plain"
          onPress={() => setQuestions([...questions, blank()])}
        />
      )}
    </FormPage>
  );
}
