import {createSampleTranslator} from '../../../../test/support/createSampleTranslator.js';

const {translateText} = createSampleTranslator();

test.each`
  rule                                                      | text                               | expected
  ${'puts an infinitive before its object'}                 | ${'Ma tahan raamatut lugeda.'}     | ${'I want to read a book.'}
  ${'puts a frequency adverb before the verb'}              | ${'Ta aitab mind alati.'}          | ${'He/she always helps me.'}
  ${'puts a time adverb last'}                              | ${'Ma käisin eile poes.'}          | ${'I went to the shop yesterday.'}
  ${'puts the person who is asked before the infinitive'}   | ${'Ma palusin tal tulla.'}         | ${'I asked him/her to come.'}
  ${'puts a predicate adjective before the infinitive'}     | ${'Raske on oodata.'}              | ${'It is difficult to wait.'}
  ${'joins a counted noun to its question word'}            | ${'Kui palju sul sõpru on?'}       | ${'How many friends do you have?'}
  ${'keeps coordinated objects together'}                   | ${'Ma tahan leiba ja piima osta.'} | ${'I want to buy bread and milk.'}
  ${'keeps the order of a phrase with no verb'}             | ${'Aitäh abi eest!'}               | ${'Thank you for the help!'}
  ${'leaves the subject behind a copula with no predicate'} | ${'Täna on reede.'}                | ${'Today is Friday.'}
`('$rule: $text', async ({text, expected}) => {
  expect(await translateText(text)).toBe(expected);
});
