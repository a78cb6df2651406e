import { t } from "../../../modules/text/index.js";
import { useServices } from "../../context/ServicesContext.js";
import Section from "../Section.jsx";
import { QrCodeTile, ScreenTile } from "../share/ClassTiles.jsx";
import { LinkRow } from "../share/LinkRows.jsx";
import ShareButton from "../share/ShareButton.jsx";
import { Tiles } from "../share/Tiles.jsx";

/** The address of a page of the site; null in a phone app that was built without one. */
export function usePageLink(page) {
  const { siteUrl } = useServices().links;
  return siteUrl && `${siteUrl}?page=${page}`;
}

const PageShare = ({ name, link, detail, children }) => (
  <ShareButton name={name}>
    {(onQrCode) => (
      <>
        {link && (
          <Section>
            <LinkRow link={link} detail={detail} />
          </Section>
        )}
        <Tiles title={t("share:sections.class")}>
          {children}
          {link && <QrCodeTile onPress={() => onQrCode(link)} />}
        </Tiles>
      </>
    )}
  </ShareButton>
);

/** Present begins at the step with the `index`. */
export function LessonShare({ lesson: { id, title }, index }) {
  return (
    <PageShare name={title} link={usePageLink(`course/${id}`)} detail={t("course:lesson.link")}>
      <ScreenTile name="present" screen="presentLesson" params={{ id, step: index + 1 }} />
      <ScreenTile name="newTask" screen="bundledTask" params={{ kind: "lesson", id }} />
    </PageShare>
  );
}

export function PracticeShare({ unit: { id, title }, seed, syllabus }) {
  const link = usePageLink(`practice/${id}/${seed}/${encodeURIComponent(syllabus)}`);
  return link && <PageShare name={title} link={link} detail={t("course:practice.link")} />;
}
