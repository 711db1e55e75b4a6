import {createSentenceAnalyzer} from '../../src/services/sentences/createSentenceAnalyzer.js';
import {createSampleServices} from './createSampleServices.js';

/** Returns the sample services and an analyzer, with the level index loaded. */
export async function loadSentenceServices(options) {
  const services = createSampleServices(options);
  await services.levelIndex.load();
  services.fakeEki.requestUrls.length = 0;
  return {...services, analyzer: createSentenceAnalyzer(services)};
}

/** Returns helpers that share one analyzer on the sample dictionary and extraEntries. */
export function createSampleAnalysis(extraEntries) {
  let pendingServices;

  async function analyze(text) {
    pendingServices ??= loadSentenceServices({extraEntries});
    const {analyzer} = await pendingServices;
    return analyzer.analyze(text);
  }

  /** Returns the token that markedText has in brackets: "Ma ei [tee] seda". */
  async function getMarkedToken(markedText) {
    const {tokens} = await analyze(markedText.replace(/[[\]]/g, ''));
    return tokens.find(({offset}) => offset === markedText.indexOf('['));
  }

  /** Returns the lemma and morph code of the marked token: "tegema IndPrPs_". */
  async function getMarkedReading(markedText) {
    const {lemma, formCode} = await getMarkedToken(markedText);
    return `${lemma} ${formCode}`;
  }

  async function getExpressionLemmas(text) {
    const {expressions} = await analyze(text);
    return expressions.map(({lemma}) => lemma);
  }

  return {analyze, getMarkedToken, getMarkedReading, getExpressionLemmas};
}
