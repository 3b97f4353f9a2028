import { buildTimelineModel, isPhotoRow } from "./timelineModel.ts";

/** The first character of an ID stands for its day. */
function buildModel(...pages) {
  return buildTimelineModel(
    pages.map((ids) => ({ photos: ids.map((id) => ({ id, day: id[0] })), nextCursor: null })),
  );
}

function describeRows({ rows }) {
  return rows.map((row) => (isPhotoRow(row) ? row.map(({ id }) => id) : row.day));
}

test("each day has a heading and rows of three", () => {
  const model = buildModel(["a1", "a2", "a3", "a4", "b1"]);

  expect(describeRows(model)).toEqual(["a", ["a1", "a2", "a3"], ["a4"], "b", ["b1"]]);
  expect(model.headingIndices).toEqual([0, 3]);
});

test("a day continues across pages", () => {
  expect(describeRows(buildModel(["a1"], ["a2"]))).toEqual(["a", ["a1", "a2"]]);
});

test("a photo that two pages list appears once", () => {
  expect(describeRows(buildModel(["a1", "a2"], ["a2", "a3"]))).toEqual(["a", ["a1", "a2", "a3"]]);
});

test("a day that is listed in two runs has one heading", () => {
  expect(describeRows(buildModel(["a1", "b1", "a2"]))).toEqual(["a", ["a1", "a2"], "b", ["b1"]]);
});
