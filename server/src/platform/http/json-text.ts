/** An answer that the database has already written as JSON, so that it is sent as it came. */
export class JsonText<Answer> {
  declare readonly stands: Answer;

  constructor(readonly text: string) {}
}

/** Answers are typed by the contract, and the tests parse every one, so none is parsed here. */
export const serialise = (answer: unknown) =>
  answer instanceof JsonText ? answer.text : JSON.stringify(answer);
