/** A line or a dot of light that faces the camera, with a radius in points plus one in millimetres. */
export const RIBBON = {
  vertexShader: /* glsl */ `
    attribute vec3 tip, shade;
    attribute vec4 corner; // which end (0 or 1), which side (±1), radius in points, radius in mm
    uniform vec2 viewSize;
    uniform float lineScale, near;
    varying vec3 vShade, vAt;
    vec3 onScreen(vec3 point) {
      vec4 clip = projectionMatrix * vec4(point, 1.0);
      return clip.xyz / clip.w * vec3(0.5 * viewSize, 1.0);
    }
    void main() {
      vec3 a = (viewMatrix * vec4(position, 1.0)).xyz, b = (viewMatrix * vec4(tip, 1.0)).xyz;
      float limit = -3.0 * near;
      gl_Position = vec4(2.0, 2.0, 2.0, 1.0);
      if (a.z > limit && b.z > limit) return;
      if (a.z > limit) a = mix(a, b, (a.z - limit) / (a.z - b.z));
      if (b.z > limit) b = mix(b, a, (b.z - limit) / (b.z - a.z));

      vec3 own = mix(a, b, corner.x);
      float pointsPerMm = 0.5 * viewSize.y * projectionMatrix[1][1] / -own.z;
      float radius = corner.z * lineScale + corner.w * pointsPerMm;
      // Brought forward by its radius, it is not cut in half by the face that it lies on.
      vec3 centre = onScreen(own * max(0.5, 1.0 - 1.5 * radius / pointsPerMm / -own.z));
      vec2 run = onScreen(b).xy - onScreen(a).xy;
      float span = length(run);
      vec2 along = span > 1e-3 ? run / span : vec2(1.0, 0.0);
      float outward = 2.0 * corner.x - 1.0;
      vec2 point = centre.xy + radius * (outward * along + corner.y * vec2(-along.y, along.x));
      vShade = shade;
      vAt = vec3(corner.x * span / radius + outward, corner.y, position == tip ? -1.0 : span / radius);
      gl_Position = vec4(2.0 * point / viewSize, centre.z, 1.0);
    }`,
  fragmentShader: /* glsl */ `
    uniform bool isGlow;
    varying vec3 vShade, vAt; // in radii: along, across, and the whole length (−1 for a dot)
    void main() {
      float beyond = vAt.x - clamp(vAt.x, 0.0, max(0.0, vAt.z));
      float off = min(1.0, length(vec2(beyond, vAt.y)));
      if (isGlow) {
        // The ends of a halo thin out so that those of two rays that meet add up to one.
        float ends = smoothstep(-1.0, 1.0, vAt.x) - smoothstep(-1.0, 1.0, vAt.x - vAt.z);
        float near = 1.0 - (vAt.z < 0.0 ? off : min(1.0, abs(vAt.y)));
        gl_FragColor = vec4(vShade * near * near * (0.35 + 0.65 * near) * (vAt.z < 0.0 ? 1.0 : ends), 0.0);
      } else {
        float core = 1.0 - smoothstep(0.0, 1.0, off);
        float peak = core * max(vShade.r, max(vShade.g, vShade.b));
        gl_FragColor = vec4(vShade * core + 0.16 * peak * peak * peak, 0.0);
      }
    }`,
};

/** Lit air. A cone is as bright as it is deep along the line of sight; anything else is even. */
export const HAZE = {
  vertexShader: /* glsl */ `
    attribute vec3 shade;
    attribute vec4 cone; // its axis, and the part of its radius that is hollow
    varying vec3 vShade;
    varying vec2 vDepth;
    void main() {
      vec3 toEye = cameraPosition - position;
      toEye -= cone.xyz * dot(toEye, cone.xyz);
      vShade = shade;
      vDepth = vec2(normal == vec3(0.0) ? 1.0 : dot(normal, normalize(toEye)), cone.w);
      gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
    }`,
  fragmentShader: /* glsl */ `
    varying vec3 vShade;
    varying vec2 vDepth;
    void main() {
      float hollow = sqrt(max(0.0, dot(vDepth, vDepth) - 1.0));
      gl_FragColor = vec4(clamp(vShade, 0.0, 1.0) * clamp(abs(vDepth.x) - hollow, 0.0, 1.0), 0.0);
    }`,
};

/** Light that lies on a face: a screen's pattern, or a picture. */
export const PICTURE = {
  vertexShader: /* glsl */ `
    attribute vec3 shade;
    varying vec3 vShade;
    varying vec2 vAt;
    void main() {
      vShade = shade;
      vAt = uv;
      gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
    }`,
  fragmentShader: /* glsl */ `
    uniform sampler2D picture;
    varying vec3 vShade;
    varying vec2 vAt;
    void main() {
      gl_FragColor = vec4(clamp(vShade, 0.0, 1.0) * texture2D(picture, vAt).rgb, 0.0);
    }`,
};
