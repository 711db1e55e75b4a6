export function createFormsTrainerService({levelIndex}) {
  async function listWords({kind, level}, options) {
    const index = await levelIndex.load(options);
    return index.getLevelWords(level).filter(word => word.pos === kind);
  }

  return {listWords};
}
