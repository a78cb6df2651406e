import { moveProbe, probeNextRay } from "../../../modules/instruments/index.js";
import { t } from "../../../modules/text/index.js";
import Button from "../Button.jsx";
import IconButton from "../IconButton.jsx";
import FaceReading from "./FaceReading.jsx";
import Guidance from "./Guidance.jsx";
import RayReading from "./RayReading.jsx";
import ToolBody from "./ToolBody.jsx";
import useStyles from "./measure.styles.js";

const MOVE_ICONS = {
  back: "chevron-back",
  forward: "chevron-forward",
  branch: "git-branch-outline",
};

export default function ProbeTool({ rays, probing: { probe, setProbe, reading } }) {
  const styles = useStyles();
  if (rays.count === 0) {
    return <Guidance title={t("measure:noLight.title")} message={t("measure:noLight.message")} />;
  }
  const nextRay = (
    <Button
      key="next"
      compact
      label={t(reading ? "measure:probe.next" : "measure:probe.start")}
      style={styles.grow}
      onPress={() => setProbe(probeNextRay(rays, probe))}
    />
  );
  if (!reading) {
    return (
      <Guidance
        title={t("measure:probe.empty.title")}
        message={t("measure:probe.empty.message")}
        actions={nextRay}
      />
    );
  }
  const moves = Object.entries(MOVE_ICONS).map(([move, icon]) => (
    <IconButton
      key={move}
      filled
      repeats
      icon={icon}
      label={t(`measure:probe.moves.${move}`)}
      disabled={!reading.moves[move]}
      onPress={() => setProbe(moveProbe(rays, reading.moves[move]))}
    />
  ));
  const Reading = reading.face ? FaceReading : RayReading;
  return (
    <ToolBody actions={[...moves, nextRay]}>
      <Reading reading={reading} rays={rays} />
    </ToolBody>
  );
}
