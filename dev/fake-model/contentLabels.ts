import { readFileSync } from "node:fs";
import type { ChatRequest, Completion, ContentPart } from "./protocol.ts";
import { listSamplePictures } from "./samplePictures.ts";

/** The companion removes metadata from the start of a picture and leaves its end intact. */
const COMPARED_BYTE_COUNT = 256;

interface Subject {
  /** How a question or a document names it. */
  words: string[];
  /** Matches the paths of the sample pictures that show it. */
  picturePattern?: RegExp;
}

const SUBJECTS: Subject[] = [
  { words: ["海边", "沙滩", "海滩", "大海"], picturePattern: /海边|dji-068|episode-1\./ },
  { words: ["雪"], picturePattern: /长白山|dji-0754|dji-0976|episode-10/ },
  { words: ["猫"], picturePattern: /团子/ },
  { words: ["烟花"], picturePattern: /fireworks/ },
  { words: ["城市", "夜景"], picturePattern: /上海|dji-0901|film\./ },
  { words: ["饺子"] },
  { words: ["行程"] },
];

function findSubjects(part: ContentPart): Subject[] {
  if (part.type === "text") {
    return SUBJECTS.filter(({ words }) => words.some((word) => part.text.includes(word)));
  }
  const picture = Buffer.from(part.image_url.url.replace(/^.*,/, ""), "base64");
  const sample = listSamplePictures().find(({ picturePath }) =>
    picture.includes(readFileSync(picturePath).subarray(-COMPARED_BYTE_COUNT)),
  );
  return SUBJECTS.filter(({ picturePattern }) => picturePattern?.test(sample?.picturePath ?? ""));
}

/** Stands in for vision by recognizing the simulator's sample pictures. */
export function labelContent({ messages }: ChatRequest): Completion {
  const [question, ...parts] = messages.at(-1)?.content as [ContentPart, ...ContentPart[]];
  const askedSubjects = findSubjects(question);
  // Each file is a "File N" heading followed by its content.
  const firstParts = parts.filter((_, index) => {
    const previous = parts[index - 1];
    return previous?.type === "text" && previous.text.startsWith("File ");
  });
  const files = firstParts.map(findSubjects).map((subjects, index) => ({
    number: index + 1,
    matches: subjects.some((subject) => askedSubjects.includes(subject)),
    tags: subjects.flatMap((subject) => subject.words),
  }));
  return { text: `\`\`\`json\n${JSON.stringify({ files })}\n\`\`\`` };
}
