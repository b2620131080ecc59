export const THUMBNAIL_ROLE = 'thumbnail';
export const PREVIEW_ROLE = 'preview';

const DISPLAY_ROLES = [PREVIEW_ROLE, 'edited', 'primary'];

export const findSection = (sections, role) =>
  sections.find(section => section.role === role);

/** The sections that came from the gallery, without the images derived from them. */
export const selectResources = sections =>
  sections.filter(({role}) => role !== THUMBNAIL_ROLE && role !== PREVIEW_ROLE);

export const selectDisplaySection = sections =>
  DISPLAY_ROLES.map(role => findSection(sections, role)).find(Boolean);

/** Whether `candidates` has every one of `resources`, compared by role and SHA-256. */
export function containsResources(candidates, resources) {
  return resources.every(({role, sha256}) =>
    candidates.some(
      candidate => candidate.role === role && candidate.sha256 === sha256,
    ),
  );
}

/** Players and photo libraries infer the format from the extension. The rest of the user's name stays out of paths. */
export function getTemporaryFileName(section, index) {
  const extension = section.fileName.match(/\.[a-z0-9]{1,8}$/i)?.[0] ?? '';
  return `${index}${extension}`;
}

export const hasThumbnail = sections =>
  Boolean(findSection(sections, THUMBNAIL_ROLE));
