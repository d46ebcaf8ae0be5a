import { getTraitProbabilities, TRAIT_QUESTIONS } from '@lawn/agronomy';
import { screen } from '@testing-library/react-native';
import { getScan } from '@/database/scans';
import { getQuota } from '@/database/usage';
import { FAKE_PROBABILITIES } from '../../../dev/fake-ai-client';
import { createTestServices, seedScan } from '../../../test/create-test-services';
import { networkState, OFFLINE } from '../../../test/fake-network';
import { pressControl, renderApp } from '../../../test/render-app';

/** Returns the number of questions asked. */
async function answerQuestions(getAnswerLabel) {
  const question = TRAIT_QUESTIONS.find((candidate) => screen.queryByText(candidate.question));
  if (!question) return 0;
  await pressControl(getAnswerLabel(question));
  return 1 + (await answerQuestions(getAnswerLabel));
}

test("true answers overturn the photo's name offline, at no cost", async () => {
  const services = await createTestServices();
  const scan = await seedScan(services, { probabilities: FAKE_PROBABILITIES.low_confidence });
  networkState.next(OFFLINE);
  await renderApp(services, `/scan/${scan.id}`);
  await pressControl('Narrow it down');
  await screen.findByText('Question 1 of up to 5');

  const questionCount = await answerQuestions(({ id, options }) => {
    const probabilities = getTraitProbabilities('cynodon-dactylon', id);
    return [...options].sort(
      (first, second) => (probabilities[second.id] ?? 0) - (probabilities[first.id] ?? 0),
    )[0].label;
  });
  await pressControl('See the guide');

  expect(questionCount).toBeLessThanOrEqual(5);
  expect(await screen.findByRole('heading', { name: 'Bermudagrass' })).toBeVisible();
  expect(await getScan(services.database, scan.id)).toMatchObject({
    commonName: 'Bermudagrass',
    confidence: 'high',
    candidates: scan.candidates,
  });
  expect(await getQuota(services.database, Date.now())).toMatchObject({ remainingScans: 2 });
});

test.each([true, false])('"Not sure" throughout stays Low with unclearPhoto %s', async (unclearPhoto) => {
  const services = await createTestServices();
  const { id } = await seedScan(services, {
    probabilities: { 'Poa pratensis': 0.7, 'Lolium perenne': 0.25 },
    confidence: 'low',
    unclearPhoto,
  });
  await renderApp(services, `/scan/${id}/narrow-down`);

  expect(await answerQuestions(() => 'Not sure')).toBe(5);

  expect(await getScan(services.database, id)).toMatchObject({
    commonName: 'Kentucky bluegrass',
    confidence: 'low',
  });
});

test('the outcome shows a plausible danger instead of a check by hand', async () => {
  const services = await createTestServices();
  const { id } = await seedScan(services, {
    probabilities: { 'Poa pratensis': 0.5, 'Lolium perenne': 0.3, 'Conium maculatum': 0.1 },
  });
  await renderApp(services, `/scan/${id}/narrow-down`);

  await answerQuestions(() => 'Not sure');

  expect(await screen.findByText(/hemlock cannot be ruled out/i)).toBeVisible();
  expect(screen.getByRole('button', { name: 'See the guide' })).toBeVisible();
  expect(screen.queryByText('One last check')).toBeNull();
});
