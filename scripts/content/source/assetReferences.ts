import type { Problem } from '../problem';
import { listQuestions, type Content, type WithFile } from './loadContent';
import { CONTENT_PATHS } from './paths';
import type { SourceQuestion } from './schemas';
import { listMarkdownImages } from './text';

export interface AssetReference extends Omit<Problem, 'message'> {
  /** The string that the content database holds. */
  assetName: string;
  /** Relative to the project directory. */
  assetPath: string;
}

/** Drawings are SVG files. The importer writes the licensed bank's pictures as WebP. */
function getImagePath(imageName: string): string {
  const directory = imageName.endsWith('.svg')
    ? CONTENT_PATHS.images
    : CONTENT_PATHS.licensedImages;
  return `${directory}/${imageName}`;
}

function createImageReference(
  { file, id }: WithFile<{ id: string }>,
  field: string,
  assetName: string,
): AssetReference {
  return { file, item: id, field, assetName, assetPath: getImagePath(assetName) };
}

export function listQuestionImages(question: WithFile<SourceQuestion>): AssetReference[] {
  const optionImages = question.options.flatMap((option, index) =>
    typeof option === 'string'
      ? []
      : [createImageReference(question, `options.${index}`, option.imageAsset)],
  );
  return question.imageAsset
    ? [createImageReference(question, 'imageAsset', question.imageAsset), ...optionImages]
    : optionImages;
}

export function listImageReferences(content: Content): AssetReference[] {
  return [
    ...listQuestions([...content.banks, ...content.cases]).flatMap(listQuestionImages),
    ...[...content.studyTopics, ...content.guides].flatMap((article) =>
      listMarkdownImages(article.body).map((name) => createImageReference(article, 'body', name)),
    ),
    ...content.signs.map((sign) => createImageReference(sign, 'imageAsset', sign.imageAsset)),
  ];
}

/** Videos and their still frames, which are bundled as they are. */
export function listMediaReferences({ clips, videos }: Content): AssetReference[] {
  return [
    ...clips.flatMap(({ file, id: item, videoAsset, thumbnailAsset }) => [
      { file, item, field: 'videoAsset', assetPath: videoAsset },
      { file, item, field: 'thumbnailAsset', assetPath: thumbnailAsset },
    ]),
    ...videos.flatMap(({ file, topicId: item, videoAsset, posterAsset }) => [
      { file, item, field: 'videoAsset', assetPath: videoAsset },
      { file, item, field: 'posterAsset', assetPath: posterAsset },
    ]),
  ].map((reference) => ({ ...reference, assetName: reference.assetPath }));
}
