import {useState} from 'react';
import {lightFormat} from 'date-fns/lightFormat';

/** Draws the published snapshot. The real widgets are native views, so only their content and links match. */
export default function WidgetPreview({
  device: {state, controls, widgetDirectory},
}) {
  const [hostTime] = useState(Date.now);
  if (!state.widgetSnapshot) {
    return null;
  }
  const {isRtl, space, search, memories} = state.widgetSnapshot;
  const today = lightFormat(hostTime + state.clockOffsetMs, 'yyyy-MM-dd');
  const memory = memories.days.find(day => day.date === today);
  const imageUrl =
    memory &&
    `/file?${new URLSearchParams({path: `${widgetDirectory}/${memory.imageName}`})}`;

  async function openLink(url) {
    await controls.update({lifecycleState: 'active'});
    await controls.openLink(url);
  }

  return (
    <aside className="widgets" aria-label="Widgets">
      <h2>Widgets</h2>
      <button dir={isRtl ? 'rtl' : 'ltr'} onClick={() => openLink(space.url)}>
        {space.title}
        <strong>{space.value}</strong>
        {space.caption}
      </button>
      <button dir={isRtl ? 'rtl' : 'ltr'} onClick={() => openLink(search.url)}>
        {search.label}
      </button>
      <button
        dir={isRtl ? 'rtl' : 'ltr'}
        className="memory"
        disabled={!memory}
        style={
          memory && {
            backgroundImage: `linear-gradient(transparent 40%, #000c), url("${imageUrl}")`,
          }
        }
        onClick={() => openLink(memory.url)}>
        <b>{memories.title}</b>
        {memory?.caption ?? memories.emptyText}
      </button>
    </aside>
  );
}
