import { moveProbe, probeNextRay } from "../../../modules/instruments/index.js";
import Button from "../Button.jsx";
import IconButton from "../IconButton.jsx";
import FaceReading from "./FaceReading.jsx";
import Guidance from "./Guidance.jsx";
import RayReading from "./RayReading.jsx";
import ToolBody from "./ToolBody.jsx";
import useStyles from "./tools.styles.js";

const MOVES = {
  back: { label: "Back along the ray", icon: "chevron-back" },
  forward: { label: "On along the ray", icon: "chevron-forward" },
  branch: { label: "Take the other branch", icon: "git-branch-outline" },
};

export default function ProbeTool({ rays, probing: { probe, setProbe, reading } }) {
  const styles = useStyles();
  if (rays.count === 0) {
    return <Guidance title="No light to probe" message="Add a source, or switch one on." />;
  }
  const nextRay = (
    <Button
      key="next"
      compact
      label={reading ? "Next ray" : "Start at the source"}
      style={styles.grow}
      onPress={() => setProbe(probeNextRay(rays, probe))}
    />
  );
  if (!reading) {
    return (
      <Guidance
        title="Tap a ray"
        message="Read its wavelength, intensity and polarization. Tap where it meets a face for the angles, the indices and Snell’s law."
        actions={nextRay}
      />
    );
  }
  const moves = Object.entries(MOVES).map(([move, button]) => (
    <IconButton
      key={move}
      filled
      {...button}
      disabled={!reading.moves[move]}
      onPress={() => setProbe(moveProbe(rays, reading.moves[move]))}
    />
  ));
  const Reading = reading.face ? FaceReading : RayReading;
  return (
    <ToolBody actions={[...moves, nextRay]}>
      <Reading reading={reading} elements={rays.elements} />
    </ToolBody>
  );
}
